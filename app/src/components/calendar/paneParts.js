export * as paneParts from '../complex/ComplexDetail';
