<resources>
    <color name="navy">#0E1B33</color>
    <color name="brass">#D9B56C</color>
    <color name="ground">#F4F6F9</color>
</resources>
