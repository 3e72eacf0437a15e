import Card from './Card'
import Row from './Row'

/** A card of `facts`, each a Row's props. One with no `value` is left out. */
export default function Facts({ facts }) {
  return (
    <Card list>
      {facts
        .filter(({ value }) => value)
        .map((fact) => (
          <Row key={fact.title} {...fact} />
        ))}
    </Card>
  )
}
