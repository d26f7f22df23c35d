<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="32" android:viewportHeight="32">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M16 0a16 16 0 1 0 0 32a16 16 0 1 0 0 -32zM16 7a3.6 3.6 0 0 0 -2.6 6.1c0.8 0.9 1.1 1.8 1.1 2.9H11a2 2 0 0 0 -2 2v2.5h14V18a2 2 0 0 0 -2 -2h-3.5c0 -1.1 0.3 -2 1.1 -2.9A3.6 3.6 0 0 0 16 7zM10 22h12v2H10z" />
</vector>
