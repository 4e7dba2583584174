<resources>
  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_logo</item>
    <item name="android:windowSplashScreenBackground">@color/window_background</item>
  </style>
</resources>
