<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <!-- The text cursor and selection handles -->
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some manufacturers invert the colours of a light app in dark mode. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <!-- The launch screen, which stays until React draws its first frame -->
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ic_launcher_background</item>
    </style>

</resources>
