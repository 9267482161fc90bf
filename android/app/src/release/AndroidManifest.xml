<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Declared by react-native-notify-kit. Without it, the process cannot open a socket. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

</manifest>
