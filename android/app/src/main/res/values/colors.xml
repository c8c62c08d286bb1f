<resources>
    <color name="ground">#0B0C0D</color>
    <color name="amber">#FFB81C</color>
</resources>
