export default function InsightCards() {
  return null
}
