<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-permission android:name="androidx.car.app.NAVIGATION_TEMPLATES" />
  <uses-permission android:name="androidx.car.app.ACCESS_SURFACE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE" />
  <uses-permission android:name="android.permission.FOREGROUND_SERVICE_LOCATION" />

  <application>
    <meta-data
      android:name="com.google.android.gms.car.application"
      android:resource="@xml/automotive_app_desc" />
    <!-- Alerts arrived with level 5. -->
    <meta-data android:name="androidx.car.app.minCarApiLevel" android:value="5" />

    <service
      android:name="expo.modules.cardisplay.CarDisplayService"
      android:exported="true"
      android:foregroundServiceType="location">
      <intent-filter>
        <action android:name="androidx.car.app.CarAppService" />
        <category android:name="androidx.car.app.category.NAVIGATION" />
      </intent-filter>
    </service>
  </application>
</manifest>
