<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M10.7,2.5 a2,2 0 0 1 2.6,0 l8,6.8 a2,2 0 0 1 0.7,1.5 V19 a3,3 0 0 1 -3,3 H5 a3,3 0 0 1 -3,-3 V10.8 a2,2 0 0 1 0.7,-1.5 Z M9.50,14.20 A1.50,1.50 0 0 1 6.50,14.20 A1.50,1.50 0 0 1 9.50,14.20 Z M12.54,11.36 A5.35,5.35 0 0 1 12.54,17.04 A0.85,0.85 0 0 1 11.10,16.13 A3.65,3.65 0 0 0 11.10,12.27 A0.85,0.85 0 0 1 12.54,11.36 Z M15.84,9.68 A9.05,9.05 0 0 1 15.84,18.72 A0.85,0.85 0 0 1 14.37,17.88 A7.35,7.35 0 0 0 14.37,10.53 A0.85,0.85 0 0 1 15.84,9.68 Z" />
    </group>
</vector>
