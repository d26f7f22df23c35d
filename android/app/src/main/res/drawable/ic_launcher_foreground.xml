<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="64" android:viewportHeight="64">
    <group android:translateX="16" android:translateY="16" android:pivotX="16" android:pivotY="16" android:rotation="-10">
        <path android:fillColor="#E3BC4A" android:fillType="evenOdd" android:pathData="M16 0a16 16 0 1 0 0 32a16 16 0 1 0 0 -32zM16 7a3.6 3.6 0 0 0 -2.6 6.1c0.8 0.9 1.1 1.8 1.1 2.9H11a2 2 0 0 0 -2 2v2.5h14V18a2 2 0 0 0 -2 -2h-3.5c0 -1.1 0.3 -2 1.1 -2.9A3.6 3.6 0 0 0 16 7zM10 22h12v2H10z" />
    </group>
</vector>
