<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ground" />
    <item
        android:width="256dp"
        android:height="256dp"
        android:drawable="@drawable/portal"
        android:gravity="center" />
</layer-list>
