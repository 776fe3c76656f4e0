<resources>
    <string name="app_name">Lawn Calculator</string>
</resources>
