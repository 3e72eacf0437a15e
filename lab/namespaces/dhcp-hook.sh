#!/bin/sh
# Puts a lease from busybox's udhcpc to use on a lab device.
case "$1" in
  bound | renew)
    ip -4 -o address show dev "$interface" | grep -qF " $ip/" || ip -4 address flush dev "$interface"
    ip address replace "$ip/$mask" dev "$interface"
    [ -z "$mtu" ] || ip link set "$interface" mtu "$mtu"
    [ -z "$router" ] || ip route replace default via "${router%% *}"
    for server in $dns; do echo "nameserver $server"; done > /etc/resolv.conf
    ;;
esac
