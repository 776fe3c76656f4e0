<resources>
    <color name="enamel">#14502C</color>
</resources>
