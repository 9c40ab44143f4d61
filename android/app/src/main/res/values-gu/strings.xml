<resources>
    <string name="app_name">પહેચાન</string>
</resources>
