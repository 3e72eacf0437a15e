export default function GroupStrip() {
  return null
}
