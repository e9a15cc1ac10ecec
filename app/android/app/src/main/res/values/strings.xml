<resources>
    <string name="app_name">Landau</string>
</resources>
