<?xml version="1.0" encoding="utf-8"?>
<!-- src/shared/assets/logo.svg. The system uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:pathData="M32,9.5 L58,54.5 H6 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M26,39.5 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 Z" />
    </group>
</vector>
