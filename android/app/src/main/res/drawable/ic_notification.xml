<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M28.6,14H43.4Q44.6,14 45.2,15Q46.5,17.2 47.3,19.6H24.7Q25.5,17.2 26.8,15Q27.4,14 28.6,14Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24.1,21.6H28V35.4H24.1Q22.3,28.5 24.1,21.6ZM29.6,21.6H31V35.4H29.6ZM32.6,21.6H36.2V35.4H32.6ZM37.6,21.6H39V35.4H37.6ZM40.4,21.6H42.6V35.4H40.4ZM44.2,21.6H47.9Q49.7,28.5 47.9,35.4H44.2Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24.7,37.4H47.3Q46.5,39.8 45.2,42Q44.6,43 43.4,43H28.6Q27.4,43 26.8,42Q25.5,39.8 24.7,37.4Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20.6,45H52.5A1.5,1.5 0 0 1 52.5,48H19.8Q18.1,48 17.8,46.3L15.3,30.2A1.5,1.5 0 0 1 18.26,29.75Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M23,53.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0ZM25.6,53.5a1.4,1.4 0 1 1 2.8,0a1.4,1.4 0 1 1 -2.8,0Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41,53.5a4,4 0 1 0 8,0a4,4 0 1 0 -8,0ZM43.6,53.5a1.4,1.4 0 1 1 2.8,0a1.4,1.4 0 1 1 -2.8,0Z" />
    </group>
</vector>
