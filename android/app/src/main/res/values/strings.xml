<resources>
    <string name="app_name">Rallywheel</string>
</resources>
