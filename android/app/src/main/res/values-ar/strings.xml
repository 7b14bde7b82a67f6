<resources>
    <string name="app_name">قريب</string>
</resources>
