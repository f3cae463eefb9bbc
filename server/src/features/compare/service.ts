export { borrowerOf, changeBorrower } from './borrower';
