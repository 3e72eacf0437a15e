export default {
  title: 'Usage',
  range: 'Period',
  ranges: { '24h': '24 h', '7d': '7 days' },
  periods: { '24h': 'Last 24 hours', '7d': 'Last 7 days' },
  chart: '{{period}}: {{down}} downloaded and {{up}} uploaded',
  download: 'Downloaded',
  upload: 'Uploaded',
  tapAgain: 'Tap it again for the total',
  tap: 'Tap a bar for its figures',
  none: 'No traffic in this period',
  wholeNetwork: 'Whole network',
  top: 'Top devices',
  forgotten: 'A forgotten device'
}
