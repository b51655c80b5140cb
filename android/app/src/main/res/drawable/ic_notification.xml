<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.900" android:scaleY="0.900">
        <path android:pathData="M31.86 7.73Q30.13 4.12 33.87 2.67A50 50 0 0 1 66.13 2.67Q69.87 4.12 68.14 7.73L58.58 27.58Q56.83 31.20 52.87 30.21A20 20 0 0 0 47.13 30.21Q43.17 31.20 41.42 27.58Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M71.74 9.46Q73.48 5.86 76.94 7.88A50 50 0 0 1 97.06 33.10Q98.26 36.93 94.36 37.82L72.87 42.73Q68.96 43.62 67.27 39.91A20 20 0 0 0 63.68 35.41Q60.44 32.94 62.18 29.32Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M95.25 41.72Q99.15 40.83 99.73 44.80A50 50 0 0 1 92.55 76.26Q90.31 79.59 87.18 77.09L69.95 63.35Q66.81 60.84 68.66 57.20A20 20 0 0 0 69.94 51.60Q69.85 47.52 73.76 46.63Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M84.68 80.22Q87.81 82.71 85.07 85.64A50 50 0 0 1 56.00 99.64Q52.00 99.96 52.00 95.96L52.00 73.92Q52.00 69.90 56.00 69.08A20 20 0 0 0 61.18 66.59Q64.31 63.97 67.45 66.48Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M48.00 95.96Q48.00 99.96 44.00 99.64A50 50 0 0 1 14.93 85.64Q12.19 82.71 15.32 80.22L32.55 66.48Q35.69 63.97 38.82 66.59A20 20 0 0 0 44.00 69.08Q48.00 69.90 48.00 73.92Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M12.82 77.09Q9.69 79.59 7.45 76.26A50 50 0 0 1 0.27 44.80Q0.85 40.83 4.75 41.72L26.24 46.63Q30.15 47.52 30.06 51.60A20 20 0 0 0 31.34 57.20Q33.19 60.84 30.05 63.35Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M5.64 37.82Q1.74 36.93 2.94 33.10A50 50 0 0 1 23.06 7.88Q26.52 5.86 28.26 9.46L37.82 29.32Q39.56 32.94 36.32 35.41A20 20 0 0 0 32.73 39.91Q31.04 43.62 27.13 42.73Z" android:fillColor="#FFFFFF" />
    </group>
</vector>
