<automotiveApp>
  <uses name="template" />
</automotiveApp>
