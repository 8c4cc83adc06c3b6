<resources>
    <string name="app_name">FamilyRoutine</string>
</resources>
