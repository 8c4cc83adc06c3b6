<resources>
    <string name="app_name">Family Routine Reminder</string>
</resources>
