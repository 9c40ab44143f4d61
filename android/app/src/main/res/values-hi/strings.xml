<resources>
    <string name="app_name">पहचान</string>
</resources>
