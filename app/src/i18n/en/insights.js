export default {
  badge: 'Insight',
  titles: {
    weakMesh: 'Weak mesh link',
    slowSpeed: 'Slower than usual',
    heavyDevice: 'Heavy use today'
  },
  dismiss: 'Dismiss: {{title}}'
}
