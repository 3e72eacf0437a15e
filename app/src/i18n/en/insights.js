export default {
  badge: 'Insight',
  titles: {
    weakMesh: 'Weak mesh link',
    slowSpeed: 'Slower than usual',
    heavyDevice: 'Heavy use today'
  },
  more_one: '{{count}} more insight',
  more_other: '{{count}} more insights',
  fewer: 'Show fewer',
  dismiss: 'Dismiss: {{title}}'
}
