<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/images/logo.svg. Its 64 units fill the middle two thirds, which launchers show. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:pathData="M15.5,18.5c1,3.4 3.4,5 7,5h19c3.6,0 6,-1.6 7,-5M32,23.5v8M23,41a9,9 0 1,0 18,0a9,9 0 1,0 -18,0"
            android:strokeColor="@color/logo_mark"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
