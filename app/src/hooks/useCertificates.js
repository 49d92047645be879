import { combineCertificates } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { importCertificate } from '../store/profile/certificates';

/** The certificates read on this screen. They end with it, the names on a 등본 included. */
export function useCertificates() {
  const dispatch = useDispatch();
  const [certificates, setCertificates] = useState([]);
  const [failure, setFailure] = useState(null);
  const [isReading, setReading] = useState(false);

  async function add() {
    const start = () => setReading(true);
    const read = await dispatch(importCertificate(start)).catch(() => ({
      failure: 'inaccessible',
    }));
    setReading(false);
    if (!read) return;
    setFailure(read.failure ?? null);
    // A second copy of the same kind takes the place of the first.
    if (read.kind)
      setCertificates((all) => [...all.filter(({ kind }) => kind !== read.kind), read]);
  }

  const chooseApplicant = (kind, applicant) =>
    setCertificates((all) => all.map((one) => (one.kind === kind ? { ...one, applicant } : one)));

  return {
    certificates,
    ...combineCertificates(certificates),
    failure,
    isReading,
    add,
    chooseApplicant,
  };
}
