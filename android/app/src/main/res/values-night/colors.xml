<resources>
    <color name="huefelt_background">#121212</color>
    <color name="huefelt_accent">#A78BFA</color>
</resources>
