<resources>
    <color name="app_background">#141211</color>
    <color name="app_primary">#FF8F66</color>
</resources>
