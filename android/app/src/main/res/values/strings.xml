<resources>
    <string name="app_name">LawnCalculator</string>
</resources>
