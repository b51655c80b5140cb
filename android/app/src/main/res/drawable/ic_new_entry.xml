<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <path android:pathData="M2 24A22 22 0 0 1 46 24A22 22 0 0 1 2 24Z" android:fillColor="@color/huefelt_background" />
    <path android:pathData="M24 15V33M15 24H33" android:strokeColor="@color/huefelt_accent"
        android:strokeWidth="3" android:strokeLineCap="round" />
</vector>
