<resources>

    <!-- Base application theme. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/enamel</item>
        <!-- For Android 14 and older, where the app isn't drawn under the status bar. -->
        <item name="android:statusBarColor">@color/enamel</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

</resources>
