<resources>
    <!-- Also dresses the launch screen and the date dialog. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/ground</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="colorAccent">@color/crimson_text</item>
    </style>
</resources>
