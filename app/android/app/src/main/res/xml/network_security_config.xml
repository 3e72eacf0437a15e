<?xml version="1.0" encoding="utf-8"?>
<!--
  A point in setup mode and a server at home speak plain HTTP. This file cannot
  name address ranges, so the app itself refuses plain HTTP to any public
  address (isSafeServer in protocol/addresses.js).
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
