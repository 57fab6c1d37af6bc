export { Fragment as FieldGroup } from 'react';
