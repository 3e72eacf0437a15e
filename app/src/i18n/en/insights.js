export default {
  titles: {
    weakMesh: 'Weak mesh link',
    slowSpeed: 'Slower than usual',
    heavyDevice: 'Heavy use today',
    other: 'Insight'
  },
  dismiss: 'Dismiss: {{title}}'
}
