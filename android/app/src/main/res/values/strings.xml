<resources>
    <string name="app_name">Pehchaan</string>
</resources>
