<resources>
    <string name="app_name">Qareeb</string>
</resources>
