import { useRef, useState } from 'react';
import { findDuplicateCustomers } from '../../domain/duplicateCustomers';
import { useCreateCustomerMutation } from '../../queries/customers';
import { convertToApiError } from '../../services/api/errors';
import type { Customer, NewCustomer } from '../../services/api/schema';
import { useSession } from '../../session/SessionProvider';
import { selectCustomers } from '../../store/catalog/selectors';

/** An existing customer, "create" for a new one, or undefined to cancel. */
type DuplicateChoice = Customer | 'create' | undefined;

export interface DuplicatePrompt {
  duplicates: Customer[];
  onChoose: (choice: DuplicateChoice) => void;
}

interface CustomerCreation {
  /** Resolves to the new customer, to an existing one that staff chose, or to undefined if they cancel. */
  createCustomer: (request: NewCustomer) => Promise<Customer | undefined>;
  /** Set while `createCustomer` waits for that choice. */
  duplicatePrompt: DuplicatePrompt | null;
}

/** Looks for the company in the store before each create, which also finds a create whose reply was lost. */
export function useCustomerCreation(): CustomerCreation {
  const session = useSession();
  const mutation = useCreateCustomerMutation();
  const [duplicatePrompt, setDuplicatePrompt] = useState<DuplicatePrompt | null>(null);
  // Staff may correct the company between an unanswered request and its retry.
  const unansweredCompanies = useRef<string[]>([]);

  async function resolveDuplicates(company: string): Promise<DuplicateChoice> {
    await session.syncCustomers();
    const customers = selectCustomers(session.store.getState());
    const duplicates = findDuplicateCustomers(customers, [company, ...unansweredCompanies.current]);
    if (duplicates.length === 0) return 'create';

    const choice = await new Promise<DuplicateChoice>((onChoose) =>
      setDuplicatePrompt({ duplicates, onChoose }),
    );
    setDuplicatePrompt(null);
    return choice;
  }

  async function createCustomer(request: NewCustomer): Promise<Customer | undefined> {
    const choice = await resolveDuplicates(request.company);
    if (choice !== 'create') return choice;
    try {
      return await mutation.mutateAsync(request);
    } catch (error) {
      if (!convertToApiError(error).problem) unansweredCompanies.current.push(request.company);
      throw error;
    }
  }

  return { createCustomer, duplicatePrompt };
}
