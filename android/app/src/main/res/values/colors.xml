<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#C63D1E</color>
</resources>
