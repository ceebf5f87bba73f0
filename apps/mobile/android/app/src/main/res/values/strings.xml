<resources>
    <string name="app_name">Cargo Ride</string>
</resources>
