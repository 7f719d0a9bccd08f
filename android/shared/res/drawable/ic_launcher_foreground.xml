<?xml version="1.0" encoding="utf-8"?>
<!-- src/shared/assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="132"
    android:viewportHeight="132">
    <group
        android:translateX="34"
        android:translateY="29">
        <path
            android:pathData="M32,9.5 L58,54.5 H6 Z"
            android:strokeColor="#19C3FF"
            android:strokeLineJoin="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#19C3FF"
            android:pathData="M26,39.5 a6,6 0 1,0 12,0 a6,6 0 1,0 -12,0 Z" />
    </group>
</vector>
