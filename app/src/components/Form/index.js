export { default as Field, TextField } from './Field'
export { default as Form, SubmitButton } from './Form'
