<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/huefelt_accent</item>
        <item name="android:colorBackground">@color/huefelt_background</item>
        <item name="android:windowBackground">@color/huefelt_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on colorBackground instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
