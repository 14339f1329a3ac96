export const SITE_ID = '5f0c7a52-3d1e-4b86-9c44-0a1b7e6d2f90';

export const sampleLabels = {
  public: { id: '0d6f2b1a-8c35-4e70-a9d2-61f4c3b7e501', name: 'Public', color: '#107c10' },
  internal: { id: '7a94e3c8-52b0-4f1d-86e7-3c0d9a5b2f02', name: 'Internal', color: '#b75610' },
  confidential: { id: 'c31b8d47-e6a9-4a25-b0f3-94d7e2c16a03', name: 'Confidential', color: '#c50f1f' },
};
