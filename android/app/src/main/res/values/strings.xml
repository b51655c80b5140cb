<resources>
    <string name="app_name">Huefelt</string>
    <string name="new_entry">New entry</string>
</resources>
