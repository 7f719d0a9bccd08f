<?xml version="1.0" encoding="utf-8"?>
<!-- "image-filter-hdr" from Material Design Icons by Pictogrammers, Apache License 2.0. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M14.02 6 10.27 11.02 13.08 14.81 11.48 15.98 6.98 9.98 0.98 18H23.02Z" />
</vector>
