<resources>
    <color name="huefelt_background">#F8F8F8</color>
    <color name="huefelt_accent">#4F5FD1</color>
</resources>
