<resources>
    <string name="app_name">Huefelt</string>
</resources>
