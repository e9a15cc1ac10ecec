<resources>
    <color name="ground">#0A101C</color>
</resources>
