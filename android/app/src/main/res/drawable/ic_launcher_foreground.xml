<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.520" android:scaleY="0.520">
        <path android:pathData="M0 50A50 50 0 0 1 100 50A50 50 0 0 1 0 50Z" android:fillColor="#FFFFFF" />
    </group>
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.453" android:scaleY="0.453">
        <path android:pathData="M35.62 6.31A46 46 0 0 1 64.38 6.31L54.68 26.46A24 24 0 0 0 45.32 26.46Z" android:fillColor="#FFCD40" android:strokeColor="#FFCD40" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M75.19 11.51A46 46 0 0 1 93.13 34.00L71.32 38.98A24 24 0 0 0 65.49 31.67Z" android:fillColor="#F46A82" android:strokeColor="#F46A82" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M95.80 45.70A46 46 0 0 1 89.40 73.74L71.91 59.80A24 24 0 0 0 73.99 50.68Z" android:fillColor="#18BDA1" android:strokeColor="#18BDA1" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M81.92 83.13A46 46 0 0 1 56.00 95.61L56.00 73.24A24 24 0 0 0 64.43 69.18Z" android:fillColor="#5384D1" android:strokeColor="#5384D1" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M44.00 95.61A46 46 0 0 1 18.08 83.13L35.57 69.18A24 24 0 0 0 44.00 73.24Z" android:fillColor="#C72828" android:strokeColor="#C72828" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M10.60 73.74A46 46 0 0 1 4.20 45.70L26.01 50.68A24 24 0 0 0 28.09 59.80Z" android:fillColor="#7F32A4" android:strokeColor="#7F32A4" android:strokeWidth="8" android:strokeLineJoin="round" />
        <path android:pathData="M6.87 34.00A46 46 0 0 1 24.81 11.51L34.51 31.67A24 24 0 0 0 28.68 38.98Z" android:fillColor="#93A01E" android:strokeColor="#93A01E" android:strokeWidth="8" android:strokeLineJoin="round" />
    </group>
</vector>
