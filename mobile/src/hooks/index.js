export { useAction } from './useAction';
export { useField } from './useField';
export { useSchemaForm } from './useSchemaForm';
