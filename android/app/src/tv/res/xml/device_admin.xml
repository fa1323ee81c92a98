<device-admin>
    <!-- The device owner's calls need none of the legacy admin policies. -->
    <uses-policies />
</device-admin>
