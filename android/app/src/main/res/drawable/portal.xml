<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/amber"
        android:pathData="M37.5 31.5h33v7.5h-33z M43.6 40.5h7.6L41.4 74H33z M64.4 40.5h-7.6L66.6 74H75z M48.8 54h10.4l1.6 5.5H47.2z M52.2 65h1L51.2 74h-2.4z M55.8 65h-1L56.8 74h2.4z" />
</vector>
