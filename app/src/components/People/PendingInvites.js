export default function PendingInvites() {
  return null
}
